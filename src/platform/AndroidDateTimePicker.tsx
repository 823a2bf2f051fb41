import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DateTimePickerProps } from './appServices';

interface Step {
  mode: 'date' | 'time';
  value: Date;
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
export function AndroidDateTimePicker({
  initialValue,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const [step, setStep] = useState<Step>({ mode: 'date', value: initialValue });

  // Opening a visible dialog again resets the rider's selection, so new callbacks must not do so.
  const cancelSelection = useEffectEvent(() => onCancel());
  const completeStep = useEffectEvent((value: Date) => {
    if (step.mode === 'date') {
      setStep({ mode: 'time', value });
    } else {
      onConfirm(value);
    }
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...step,
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_event, value) => completeStep(value),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(step.mode);
    };
  }, [step, timeZone]);

  return null;
}
