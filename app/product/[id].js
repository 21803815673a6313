import ProductScreen from '../../screens/ProductScreen';

export default ProductScreen;
