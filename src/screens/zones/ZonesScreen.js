const ZonesScreen = () => null;

export default ZonesScreen;
