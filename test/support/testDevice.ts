export { createPickedFile, type ScriptedFile as TestFile } from '../../dev/node/scriptedDevice';
