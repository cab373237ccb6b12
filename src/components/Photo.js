import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useImageSource } from '../hooks/uploads';
import { colors, radii } from '../theme';
import { Sheet } from './Sheet';
import { Tappable } from './layout';

/** A private upload or a file on the phone. */
export function Photo({ uri, label, contentFit = 'cover', style }) {
  return (
    <Image
      source={useImageSource(uri)}
      accessibilityLabel={label}
      contentFit={contentFit}
      cachePolicy="memory"
      style={[styles.photo, style]}
    />
  );
}

export function PhotoSheet({ uri, label, onClose }) {
  return (
    <Sheet title={label} onClose={onClose}>
      <Photo uri={uri} label={label} contentFit="contain" style={styles.enlarged} />
    </Sheet>
  );
}

/** A small photo that opens at full width. */
export function Thumbnail({ uri, label, size = 88 }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable aria-label={label} onPress={() => setIsOpen(true)}>
        <Photo uri={uri} label={label} style={{ width: size, height: size }} />
      </Tappable>
      {isOpen && <PhotoSheet uri={uri} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    backgroundColor: colors.inset,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  enlarged: { width: '100%', aspectRatio: 3 / 4 },
});
