import { splitWords } from './normalizeText';

// English, German, French, Spanish, Italian, Portuguese, Dutch, the Scandinavian
// languages, Polish, Czech, Turkish, Russian and Ukrainian, in their forms within a date.
const MONTH_NAMES = [
  'january januari jänner janvier enero gennaio janeiro stycznia styczeń ledna ocak января январь січня',
  'february februari février febrero febbraio fevereiro lutego luty února şubat февраля февраль лютого',
  'march märz maerz mrz mars marzo março maart mrt marts marca marzec března марта березня',
  'april avril abril aprile kwietnia kwiecień dubna nisan апреля апрель квітня',
  'may mayo maggio maio mei maja května mayıs mayis мая май травня',
  'june juni juin junio giugno junho czerwca czerwiec června haziran июня июнь червня',
  'july juli juillet julio luglio julho lipca lipiec července temmuz июля июль липня',
  'august augusti augustus août agosto sierpnia sierpień srpna ağustos августа серпня',
  'september septembre septiembre settembre setembro września wrzesień září eylül сентября сентябрь вересня',
  'october oktober octobre octubre ottobre outubro października října ekim октября октябрь жовтня',
  'november novembre noviembre novembro listopada listopadu kasım kasim ноября ноябрь листопада',
  'december dezember décembre diciembre dicembre dezembro desember grudnia grudzień prosince aralık aralik декабря декабрь грудня',
];
const MIN_ABBREVIATION_LENGTH = 3;

/** Maps each name and abbreviation to its month, or to null if two months share it. */
const createMonthIndex = (): Map<string, number | null> => {
  const monthsByWord = new Map<string, number | null>();
  MONTH_NAMES.forEach((names, index) => {
    const month = index + 1;
    for (const name of splitWords(names)) {
      for (let end = MIN_ABBREVIATION_LENGTH; end <= name.length; end++) {
        const word = name.slice(0, end);
        const isShared =
          monthsByWord.has(word) && monthsByWord.get(word) !== month;
        monthsByWord.set(word, isShared ? null : month);
      }
    }
  });
  return monthsByWord;
};

const MONTHS_BY_WORD = createMonthIndex();

/** The last month (1–12) named in `text`; an earlier "mar" can be a weekday. */
export const findMonth = (text: string): number | null =>
  splitWords(text.replace(/\d+/g, ' '))
    .map(word => MONTHS_BY_WORD.get(word))
    .filter(Boolean)
    .pop() ?? null;
