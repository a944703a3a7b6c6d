import type { Child } from '@bank/domain/family/child';
import {
  createPairingLink,
  formatPairingCode,
  type Pairing,
  PAIRING_LIFETIME_MINUTES,
} from '@bank/domain/protocol/pairings';
import { StyleSheet } from 'react-native';
import { usePairingStatus } from '../../state/pairingHooks';
import { useSession } from '../../state/sessionHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { LeafCard } from '../../ui/LeafCard';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/theme/tokens';
import { QrCode } from './QrCode';

interface PairingInstructionsProps {
  child: Child;
  pairing: Pairing;
  onRenew: () => void;
}

export function PairingInstructions({ child, pairing, onRenew }: PairingInstructionsProps) {
  const { serverUrl } = useSession();
  const status = usePairingStatus(pairing, child.id);

  if (status === 'used') {
    return (
      <Notice
        tone="success"
        title={`${child.name}'s device is connected`}
        message="You can sign it out at any time in Settings, under Devices."
      />
    );
  }
  if (status === 'expired') {
    return (
      <Notice tone="warning" message="The code has expired.">
        <Button variant="outlined" label="Make a new code" onPress={onRenew} />
      </Notice>
    );
  }
  return (
    <>
      <LeafCard tinted style={styles.card}>
        <QrCode
          text={createPairingLink(serverUrl, pairing.code)}
          label={`QR code that connects ${child.name}'s device`}
          size={220}
        />
        <AppText
          variant="largeAmount"
          selectable
          maxFontSizeMultiplier={1.5}
          testID="pairing-code"
          style={styles.centred}
        >
          {formatPairingCode(pairing.code)}
        </AppText>
        <AppText variant="secondary" style={styles.centred}>
          Works once, for {PAIRING_LIFETIME_MINUTES} minutes
        </AppText>
      </LeafCard>
      <AppText>
        Scan this with the camera of {child.name}'s device. Or open the app or{' '}
        <AppText variant="label">{serverUrl}</AppText> on it, choose "Connect a child's device" and
        type the code.
      </AppText>
      <AppText tone="muted">
        {child.name} needs no e-mail address, sees only their own money, and can change nothing
        without asking you.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: spacing.xl },
  centred: { textAlign: 'center' },
});
