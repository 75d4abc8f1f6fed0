import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { SECOND } from '@kervan/domain/time/units';
import { useToast } from '../store/toast';

export function Toast() {
  const { message } = useToast();
  if (message === null) {
    return null;
  }
  return (
    <Snackbar
      key={message}
      visible
      duration={4 * SECOND}
      onDismiss={() => useToast.setState({ message: null })}
      wrapperStyle={styles.aboveTheFooter}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ aboveTheFooter: { bottom: 64 } });
