// iOS offers no link to this page, and asks only once.
export const HEALTH_SETTINGS_PATH = 'Settings › Privacy & Security › Health › Bike Computer';

export const WHERE_TO_ALLOW = `On this iPhone, open ${HEALTH_SETTINGS_PATH} and turn on Workouts.`;
