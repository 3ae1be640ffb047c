import { disk } from './file-system';

let waiting: object | undefined;
let pickCount = 0;

export const photoAccess = { granted: true };

/** What the diver chooses in the next photo or document picker. Without it, they back out. */
export function willPick(name: string, bytes: Uint8Array) {
  const uri = `file:///cache/ImagePicker/${++pickCount}`;
  disk.set(uri, bytes);
  waiting = { uri, name, fileName: name, width: 1, height: 1 };
}

async function pick() {
  const assets = waiting ? [waiting] : null;
  waiting = undefined;
  return { canceled: !assets, assets };
}
const ask = async () => photoAccess;

export {
  ask as requestCameraPermissionsAsync,
  ask as requestMediaLibraryPermissionsAsync,
  pick as getDocumentAsync,
  pick as launchCameraAsync,
  pick as launchImageLibraryAsync,
};
