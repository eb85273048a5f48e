/** Listed in full by the care card, the stop card and the lesson on getting help. */
export const URGENT_SIGNS: readonly string[] = [
  'You can’t pass urine',
  'Heavy bleeding, or clots in your urine',
  'Fever or shakes after surgery, or with pelvic pain',
  'Chest pain, breathlessness or calf pain after surgery',
  'Sudden, severe pain in a testicle',
  'New numbness around your genitals or anus',
  'Loss of bowel control',
];
