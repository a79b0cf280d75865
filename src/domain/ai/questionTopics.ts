const NOTES_PATTERN = /\b(notes?|journal|diary)\b/i;

/** Notes can be sent only with a question that asks about them. */
export function mentionsNotes(question: string): boolean {
  return NOTES_PATTERN.test(question);
}

// A false match costs one extra notice, so the phrases are broad.
const URGENT_PATTERN = new RegExp(
  [
    'suicid',
    'self[- ]?harm',
    '(kill|hurt|harm|cut|cutt)(ing)? my ?self',
    '(end|ending|take|taking) (my (own )?life|it all)',
    '(want|wanting|wanna|going) (to )?die\\b',
    "(don't|dont|do not) want to (live|be alive|be here|wake up)",
    '(better off|wish i (was|were)) dead',
    '(no reason|nothing) to live',
    'overdos',
    '(took|taken|swallowed) too many',
    'chest (pain|hurts|pressure|tightness|(is|feels) tight)',
    '(pain|pressure|tightness) in (my|the) chest',
    'heart attack',
    '\\bstroke\\b',
    'seizure',
    'anaphyla',
    "(can't|cant|cannot|can not|hard to|struggling to) breathe?",
    '(trouble|difficulty) breathing',
    'short(ness)? of breath',
    '(throat|tongue) (is )?(closing|swelling|swollen)',
    'slurred',
    'face (is )?droop',
    'unconscious',
    'fainted',
    'passed out',
    '(cough|vomit|throw|threw)(ing|ed)? (up )?blood',
    'blood in (my|the) (stool|poo|urine|vomit)',
    '(bloody|black|tarry) stool',
    "(heavy|severe|won't stop|can't stop) bleeding",
    'bleeding (heavily|a lot)',
    '(severe|unbearable|worst) (\\w+ )?(pain|headache)',
  ].join('|'),
  'i',
);

/** True for a question about urgent symptoms or self-harm. The check needs no network. */
export function isUrgentQuestion(question: string): boolean {
  return URGENT_PATTERN.test(question.replace(/’/g, "'").replace(/\s+/g, ' '));
}
