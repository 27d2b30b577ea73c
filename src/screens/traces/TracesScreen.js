const TracesScreen = () => null;

export default TracesScreen;
