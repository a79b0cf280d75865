import { createStore } from '../../src/domain/createStore';
import type { LocalDate } from '../../src/domain/dates/localDate';
import { formatIsoTime } from '../../src/domain/dates/zonedTime';
import type { DateTimePicker } from '../../src/services/dateTimePicker';

export interface PickerRequest {
  mode: 'date' | 'time';
  initialText: string;
  /** Takes `YYYY-MM-DD` or `HH:mm`; null cancels. */
  submitText: (text: string | null) => void;
}

/** Publishes each open picker as a request that the preview's dialog or a test answers. */
export class FakeDateTimePicker implements DateTimePicker {
  readonly pendingRequest = createStore<PickerRequest | null>(null);

  pickDate = async (initialDate: LocalDate, maximumDate?: LocalDate): Promise<LocalDate | null> => {
    const date = await this.requestText('date', initialDate);
    return date && maximumDate && date > maximumDate ? maximumDate : date;
  };

  pickTime = async (initialMinuteOfDay: number): Promise<number | null> => {
    const time = await this.requestText('time', formatIsoTime(initialMinuteOfDay));
    return time === null ? null : Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  };

  private requestText(mode: PickerRequest['mode'], initialText: string): Promise<string | null> {
    return new Promise((resolve) => {
      const submitText = (text: string | null): void => {
        this.pendingRequest.setValue(null);
        resolve(text);
      };
      this.pendingRequest.setValue({ mode, initialText, submitText });
    });
  }
}
