const TraceDetailScreen = () => null;

export default TraceDetailScreen;
