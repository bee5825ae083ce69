const UNBROKEN_WORD = 'Wolfeschlegelsteinhausenbergerdorffwelchevoralternwaren';
const LONG_URL = `https://example.com/manuals/${'ConveyorRollerReplacement'.repeat(3)}.pdf`;
const NAME_SUFFIX = ` de los Ángeles Montgomery-Featherstonehaugh ${UNBROKEN_WORD}`;
const TITLE_SUFFIX = ` before the Saturday morning rush at the north entrance ${UNBROKEN_WORD}`;
const SENTENCE = ' Check both sides, write down what you find, and tell the manager on duty before you leave.';
const PARAGRAPH_SUFFIX = `${SENTENCE.repeat(3)} ${LONG_URL}`;

/** The text appended to each field that people type, and the length at which the result is cut. */
const FIELD_RULES = [
  { pattern: /^name$|(?<!^file)Name$/, suffix: NAME_SUFFIX, maxLength: 120 },
  { pattern: /^(title|label|question|options|unfinishedTitles)$/, suffix: TITLE_SUFFIX, maxLength: 150 },
  { pattern: /^(position|make|model|serial|payrollId)$/, suffix: TITLE_SUFFIX, maxLength: 60 },
  { pattern: /^(body|text|notes?|decisionNote|description|instructions|content)$/, suffix: PARAGRAPH_SUFFIX },
];

/** Returns a copy of the JSON `value` with long names, titles and paragraphs. Each keeps its original as a prefix. */
export function lengthenTexts(value, fieldName = '') {
  if (Array.isArray(value)) return value.map((item) => lengthenTexts(item, fieldName));
  if (value && typeof value === 'object') {
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, lengthenTexts(item, key)]));
  }
  if (typeof value !== 'string' || value === '') return value;
  if (fieldName === 'email') return value.replace('@', `.${UNBROKEN_WORD.toLowerCase()}@`);
  const rule = FIELD_RULES.find(({ pattern }) => pattern.test(fieldName));
  return rule ? (value + rule.suffix).slice(0, rule.maxLength) : value;
}

/** Applies `lengthenTexts` to every JSON response that `page` receives from the API. */
export async function lengthenResponses(page) {
  await page.route('**/v1/**', async (route) => {
    const response = await route.fetch();
    const isJson = response.ok() && response.headers()['content-type']?.includes('json');
    await route.fulfill(isJson ? { response, json: lengthenTexts(await response.json()) } : { response });
  });
}
