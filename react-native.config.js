module.exports = {
  dependencies: {
    // Its Android half does not build, and Android has no Apple Watch to talk to.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
