import { createThemedStyles } from '../../theme';

/** The box and the input that text, search and picker fields share. */
export const useFieldStyles = createThemedStyles(
  ({ palette, radii, sizes, spacing, typeScale }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.field,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: radii.control,
      backgroundColor: palette.surface,
    },
    focused: { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
    invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
    disabled: { borderColor: palette.hairline, backgroundColor: palette.surfaceAlt },
    // The box shows the focus, so the input has no outline. A lineHeight would misalign it on iOS.
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      padding: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: palette.ink,
      fontFamily: typeScale.body.fontFamily,
      fontSize: typeScale.body.fontSize,
    },
    pickerValue: { paddingVertical: spacing.sm },
    multilineInput: {
      minHeight: 120,
      maxHeight: 240,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      lineHeight: typeScale.body.lineHeight,
      verticalAlign: 'top',
    },
  }),
);
