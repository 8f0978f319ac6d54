import {Image, type ImageSourcePropType} from 'react-native';
import type {ResourceObject} from 'react-native-track-player';

// The library's native code accepts `{uri}` objects, which its types omit.

/** `load` does not resolve assets, and Android finds a bundled one only from the whole object. */
export function resolveAsset(asset: ImageSourcePropType): string {
  return Image.resolveAssetSource(asset) as unknown as string;
}

/** Refers to a file in Android's `res/drawable`. */
export function resolveDrawable(name: string): ResourceObject {
  return {uri: name} as unknown as ResourceObject;
}
