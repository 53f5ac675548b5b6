import {useEffect, useEffectEvent, useState} from 'react';

export interface Repeater<Step> {
  startRepeating(step: Step): void;
  stopRepeating(): void;
}

/** Calls `onStep` at once and then every `intervalMs`, until stopped or unmounted. */
export function useRepeater<Step>(
  onStep: (step: Step) => void,
  intervalMs: number,
): Repeater<Step> {
  const [step, setStep] = useState<Step | null>(null);
  const applyStep = useEffectEvent(onStep);

  useEffect(() => {
    if (step === null) {
      return undefined;
    }
    applyStep(step);
    const intervalId = setInterval(() => applyStep(step), intervalMs);
    return () => clearInterval(intervalId);
  }, [step, intervalMs]);

  const [repeater] = useState<Repeater<Step>>({
    startRepeating: setStep,
    stopRepeating: () => setStep(null),
  });
  return repeater;
}
