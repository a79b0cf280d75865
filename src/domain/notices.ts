export const NOT_MEDICAL_NOTE = 'Not medical advice. Talk to a professional about any concern.';

export const NOT_MEDICAL_NOTICE =
  'Tessera is not a medical device. It does not diagnose, treat or prevent any condition. ' +
  'Talk to a medical professional about any concern.';
