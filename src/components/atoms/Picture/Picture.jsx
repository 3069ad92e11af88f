import { Image } from 'expo-image';

/** Shows a local file. Without a `label`, it is decoration for the text beside it. */
export function Picture({ uri, label, fit = 'cover', style }) {
  return (
    <Image
      accessible={Boolean(label)}
      accessibilityLabel={label}
      source={{ uri }}
      // A recycled list row would otherwise show its previous picture until this one is decoded.
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit={fit}
      style={style}
    />
  );
}
