// Replaces Node's globals with those that a phone has before index.js runs.
import missingApis from '../../scripts/hermes/missingApis.json';

function deleteMembers(target: object, names: string[]): void {
  for (const name of names) Reflect.deleteProperty(target, name);
}

// Installs React Native's own XMLHttpRequest, AbortController, fetch and incomplete URL.
jest.requireActual('react-native/Libraries/Core/setUpXHR');
jest.requireActual('react-native/Libraries/Core/setUpNavigator');
// Without this, react-native-get-random-values assumes a browser debugger and uses Math.random.
Object.assign(globalThis, { nativeCallSyncHook: jest.fn() });

deleteMembers(globalThis, missingApis.globals);
for (const [objectName, names] of Object.entries(missingApis.staticMembers)) {
  deleteMembers(Reflect.get(globalThis, objectName), names);
}
for (const [className, names] of Object.entries(missingApis.methods)) {
  deleteMembers(Reflect.get(globalThis, className).prototype, names);
}
