import AiResultScreen from '../../screens/AiResultScreen';

export default AiResultScreen;
