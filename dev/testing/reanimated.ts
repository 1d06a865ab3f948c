// expo-router's test library installs Reanimated's incomplete mock; jest.config.js redirects it to the real module.
module.exports = jest.requireActual('react-native-reanimated');
