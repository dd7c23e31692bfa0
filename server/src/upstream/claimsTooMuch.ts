/** Words that claim more than timing can show. A model can ignore the prompt that forbids them. */
const CLAIMS =
  /\b(trigger(s|ed|ing)?|caus(e[sd]?|ing)|intoleran(t|ces?)|(un)?safe)\b|유발|원인|불내증|안전/;

/** Where those words claim nothing. Each ends with its clause, since a claim may come next. */
const HARMLESS = [
  // "This does not show what causes it"
  /(not|n['’]t) (\w+ )?(show|prove|mean|imply|say|tell|know)\b.*?(?=[.,;:!?–—]| but |$)/gm,
  // "Timing, not cause"
  /\bnot (a |proof of )?cause(?=[.,;])/g,
  // "To be safe, tell a doctor"
  /(^|[.,] |just )to be safe\b/gm,
  // "원인을 알 수는 없어요"
  /(원인|유발)\S* (\S+ )?(알 수|할 수|볼 수|단정|뜻|의미)[^.,!?]{0,8}(없|어려|않|아니)/g,
];

export function claimsTooMuch(text: string): boolean {
  let rest = text.toLowerCase();
  for (const phrase of HARMLESS) rest = rest.replaceAll(phrase, ' ');
  return CLAIMS.test(rest);
}
