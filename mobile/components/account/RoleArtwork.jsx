import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { radii } from '../../styles';
import { HeaderGradient } from '../common';
import { BicycleWithCrate, HouseWithCrate } from './artworkParts';

const ROLE_SCENES = {
  recycler: { Scene: HouseWithCrate, viewBox: '-5 13 210 168' },
  collector: { Scene: BicycleWithCrate, viewBox: '189 48 160 128' },
};

export function RoleArtwork({ role }) {
  const { Scene, viewBox } = ROLE_SCENES[role];
  return (
    <HeaderGradient aria-hidden style={styles.tile}>
      <Svg width={90} height={72} viewBox={viewBox}>
        <Scene />
      </Svg>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radii.lg } });
