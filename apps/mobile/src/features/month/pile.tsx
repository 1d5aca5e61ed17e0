import type { DayKey } from '@stickleaf/types';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { pieceAt } from './piece-at';
import { PileSticker } from './pile-sticker';
import type { PilePiece, PilePlan } from './plan-pile';
import { usePileMotion } from './use-pile-motion';

interface Props {
  plan: PilePlan;
  visible: boolean;
  onOpenDay(day: DayKey): void;
}

export function Pile({ plan, visible, onOpenDay }: Props): ReactNode {
  const poses = usePileMotion(plan, visible);
  const box = useRef<View>(null);
  const [pressed, setPressed] = useState<PilePiece | null>(null);

  const pieceUnder = useCallback(
    ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
      const corner = box.current?.getBoundingClientRect();
      return (
        corner && pieceAt(plan.pieces, poses.get(), { x: pageX - corner.x, y: pageY - corner.y })
      );
    },
    [plan, poses],
  );

  return (
    <View ref={box} collapsable={false} style={StyleSheet.absoluteFill}>
      {plan.pieces.map((piece, index) => (
        <PileSticker
          key={piece.id}
          piece={piece}
          index={index}
          poses={poses}
          pressed={piece === pressed}
          pieceUnder={pieceUnder}
          onPressedChange={setPressed}
          onOpenDay={onOpenDay}
        />
      ))}
    </View>
  );
}
