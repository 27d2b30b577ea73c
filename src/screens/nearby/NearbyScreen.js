const NearbyScreen = () => null;

export default NearbyScreen;
