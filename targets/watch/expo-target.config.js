/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'BikeComputerWatch',
  displayName: 'Bike Computer',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/watch-icon.png',
  frameworks: ['CoreLocation', 'HealthKit', 'SwiftUI', 'WatchConnectivity', 'WatchKit'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
