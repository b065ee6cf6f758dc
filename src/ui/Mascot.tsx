import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const MASCOT_ASSET: number = require('../../assets/mascot.png');

export function Mascot({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Image source={MASCOT_ASSET} style={{ width: size, height: size }} />
    </View>
  );
}
