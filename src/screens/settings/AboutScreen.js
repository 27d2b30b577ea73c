const AboutScreen = () => null;

export default AboutScreen;
