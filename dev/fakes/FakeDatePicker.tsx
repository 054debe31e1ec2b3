import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import type { DatePickerProps } from '../../src/services/datePicker';

const DATE_FORMAT = 'YYYY-MM-DD';
const LIGHT_COLORS = { surface: '#FFFFFF', text: '#23261F', tint: '#1F6650' };
const DARK_COLORS = { surface: '#242C27', text: '#F6F7F3', tint: '#8FD9BC' };

/** A month calendar. Tests type the date into its field, which is labelled "YYYY-MM-DD". */
export function FakeDatePicker(props: DatePickerProps): ReactNode {
  return props.isVisible ? <CalendarDialog {...props} /> : null;
}

function CalendarDialog(props: DatePickerProps): ReactNode {
  const [text, setText] = useState(props.date);
  const colors = props.isDark ? DARK_COLORS : LIGHT_COLORS;
  const isValid = dayjs(text).format(DATE_FORMAT) === text && text <= props.maximumDate;
  const month = dayjs(isValid ? text : props.date).startOf('month');
  const leadingCellCount = (month.day() + 6) % 7;

  function shiftMonth(offset: number): void {
    const firstDay = month.add(offset, 'month').format(DATE_FORMAT);
    if (firstDay <= props.maximumDate) setText(firstDay);
  }

  function renderCell(cellIndex: number): ReactNode {
    const day = cellIndex - leadingCellCount + 1;
    if (day < 1) return <View key={cellIndex} style={styles.cell} />;
    const date = month.date(day).format(DATE_FORMAT);
    const isSelected = date === text;
    const isDisabled = date > props.maximumDate;
    return (
      <Pressable
        key={cellIndex}
        role="button"
        aria-label={date}
        disabled={isDisabled}
        onPress={() => setText(date)}
        style={[
          styles.cell,
          isSelected && { backgroundColor: colors.tint },
          isDisabled && styles.disabled,
        ]}
      >
        <Text style={[styles.day, { color: isSelected ? colors.surface : colors.text }]}>
          {day}
        </Text>
      </Pressable>
    );
  }

  function renderButton(label: string, onPress: () => void, isDisabled = false): ReactNode {
    return (
      <Pressable
        role="button"
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.button, isDisabled && styles.disabled]}
      >
        <Text style={[styles.label, { color: colors.tint }]}>{label}</Text>
      </Pressable>
    );
  }

  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <TextInput
            aria-label={DATE_FORMAT}
            value={text}
            onChangeText={setText}
            style={[styles.field, { color: colors.text }]}
          />
          <View style={styles.row}>
            <Text style={[styles.label, styles.month, { color: colors.text }]}>
              {month.toDate().toLocaleDateString(props.locale, { month: 'long', year: 'numeric' })}
            </Text>
            {renderButton('‹', () => shiftMonth(-1))}
            {renderButton('›', () => shiftMonth(1))}
          </View>
          <View style={styles.grid}>
            {Array.from({ length: leadingCellCount + month.daysInMonth() }, (_, index) =>
              renderCell(index),
            )}
          </View>
          <View style={styles.row}>
            {renderButton(props.cancelLabel, props.onCancel)}
            {renderButton(props.confirmLabel, () => props.onConfirm(text), !isValid)}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 20, backgroundColor: '#00000073' },
  dialog: { borderRadius: 28, padding: 12 },
  field: { padding: 12, fontSize: 28, fontWeight: '600' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  month: { flex: 1, paddingLeft: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 99,
  },
  day: { fontSize: 16 },
  button: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 16, fontWeight: '600' },
  disabled: { opacity: 0.35 },
});
