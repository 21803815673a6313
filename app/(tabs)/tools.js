import ToolsScreen from '../../screens/ToolsScreen';

export default ToolsScreen;
