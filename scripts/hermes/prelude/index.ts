// Adds only what the app has on a phone and Hermes 0.12 lacks. An API that the phone lacks too,
// such as `TextDecoder`, must stay missing so that a smoke test fails on it.
import './builtIns';
import './timers';
import './reactNativeGlobals';
import './urlPolyfill';
