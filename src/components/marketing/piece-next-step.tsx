import { useState } from 'react';
import { View } from 'react-native';

import { SendBackSheet } from '@/components/marketing/send-back-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { call } from '@/stores/server-calls';
import { SLOW_CALL_TIMEOUT_MS } from '@domain/limits/marketing';
import { pieceStatus, type PieceStep, proofOf } from '@domain/rules/marketing';
import type { Piece } from '@domain/schemas/marketing';

type PieceNextStepProps = { piece: Piece; step: PieceStep };

export function PieceNextStep({ piece, step }: PieceNextStepProps) {
  const { studio } = useStudio();
  const pieceId = piece.id;
  const { label, send } = {
    ask: { label: 'Ask for approval', send: () => call('requestPieceApproval', { pieceId }) },
    approve: {
      label: 'Approve',
      send: () =>
        call('approvePiece', { pieceId, proof: proofOf(piece, studio) }, SLOW_CALL_TIMEOUT_MS),
    },
    publish: { label: 'Mark as published', send: () => call('markPiecePublished', { pieceId }) },
  }[step];
  const { run, isBusy } = useTask(send);
  const [isSendingBack, setIsSendingBack] = useState(false);

  return (
    <>
      {isBusy && step === 'approve' && (
        <Text role="status" variant="caption" className="text-center">
          {piece.format === 'reel'
            ? 'Making the video. This can take a minute.'
            : 'Making the files.'}
        </Text>
      )}
      <View className="flex-row gap-3">
        {step === 'approve' && pieceStatus(piece) === 'waiting' && (
          <Button
            look="outline"
            label="Send back"
            onPress={() => setIsSendingBack(true)}
            isDisabled={isBusy}
            className="flex-1"
          />
        )}
        <Button label={label} onPress={run} isBusy={isBusy} className="flex-1" />
      </View>
      {isSendingBack && <SendBackSheet pieceId={pieceId} onClose={() => setIsSendingBack(false)} />}
    </>
  );
}
