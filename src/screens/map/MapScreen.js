const MapScreen = () => null;

export default MapScreen;
