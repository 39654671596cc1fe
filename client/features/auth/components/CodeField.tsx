import { CODE_LENGTH } from '@loquat/domain/auth/auth.api';
import { normalizeTypedText } from '@loquat/domain/common/fields';
import OTPTextView from 'react-native-otp-textinput';
import { CORNER, FONT, SPACE } from '@/constants/scales';
import { createStyles, useColors } from '@/shared/theme';
import { useAuthStrings } from '../locales';

/** The library truncates a pasted code, and throws on Backspace after an empty cell. */
class PastableCodeInput extends OTPTextView {
  override onTextChange = (text: string, cellIndex: number) => {
    const digits = normalizeTypedText(text).replace(/\D/g, '');
    const earlierDigits = this.state.otpText.slice(0, cellIndex).join('');
    const isPaste = digits.length >= CODE_LENGTH;
    this.updateCode(
      isPaste ? digits.slice(-CODE_LENGTH) : (earlierDigits + digits).slice(0, CODE_LENGTH),
    );
  };

  override onKeyPress = (event: { nativeEvent: { key: string } }, cellIndex: number) => {
    if (event.nativeEvent.key === 'Backspace' && !this.state.otpText[cellIndex]) {
      this.inputs[this.state.otpText.length - 1]?.focus();
    }
  };

  private updateCode(code: string) {
    this.setState({ otpText: [...code] }, () => {
      this.inputs[Math.min(code.length, CODE_LENGTH - 1)]?.focus();
      this.props.handleTextChange(code);
    });
  }
}

export function CodeField({ onChange }: { onChange: (code: string) => void }) {
  const t = useAuthStrings();
  const styles = useStyles();
  const colors = useColors();
  return (
    <PastableCodeInput
      autoFocus
      aria-label={t('code')}
      inputCount={CODE_LENGTH}
      maxLength={CODE_LENGTH * 2}
      autoComplete="one-time-code"
      keyboardType="number-pad"
      tintColor={colors.focus}
      offTintColor={colors.border}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
      handleTextChange={onChange}
    />
  );
}

const useStyles = createStyles((colors) => ({
  cells: { gap: SPACE.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: CORNER.control,
    color: colors.text,
    fontFamily: FONT.semibold,
  },
}));
