import {useState} from 'react';

/** The latest non-null `value`, which keeps a closing sheet or dialog filled. */
export function useRetainedValue<Value>(value: Value | null): Value | null {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value ?? retainedValue;
}
