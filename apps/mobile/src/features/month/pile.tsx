import type { DayKey } from '@stickleaf/types';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { pieceAt } from './piece-at';
import { PileSticker, type TouchPhase } from './pile-sticker';
import type { PilePiece, PilePlan } from './plan-pile';
import { usePilePoses } from './use-pile-poses';

interface Props {
  plan: PilePlan;
  visible: boolean;
  onOpenDay(day: DayKey): void;
}

export function Pile({ plan, visible, onOpenDay }: Props): ReactNode {
  const poses = usePilePoses(plan, visible);
  const box = useRef<View>(null);
  const [pressed, setPressed] = useState<PilePiece | null>(null);

  // The buttons overlap, so a touch goes to the sticker under it. A key press has no position.
  const onTouch = useCallback(
    (phase: TouchPhase, button: PilePiece, { nativeEvent }: GestureResponderEvent) => {
      const { left = 0, top = 0 } = box.current?.getBoundingClientRect() ?? {};
      const point = { x: nativeEvent.pageX - left, y: nativeEvent.pageY - top };
      const piece = pieceAt(plan.pieces, poses.get(), point) ?? button;
      setPressed(phase === 'down' ? piece : null);
      if (phase === 'tap') onOpenDay(piece.day);
    },
    [onOpenDay, plan, poses],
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
          onTouch={onTouch}
        />
      ))}
    </View>
  );
}
