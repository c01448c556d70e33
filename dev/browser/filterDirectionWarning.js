// The phone needs the `direction` style; react-native-web reports it and drops it. The report
// comes while the app's modules load, so this module is imported before them.
const DIRECTION_WARNING = /Invalid style property of "direction"/;

const logError = console.error;
console.error = (...args) => {
  if (!DIRECTION_WARNING.test(args[0])) logError(...args);
};
