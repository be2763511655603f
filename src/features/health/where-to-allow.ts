// iOS offers no link to this page, and asks only once.
export const WHERE_TO_ALLOW =
  'On this iPhone, open Settings › Privacy & Security › Health › Bike Computer and turn on Workouts.';
