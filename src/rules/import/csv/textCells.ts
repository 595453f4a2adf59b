import { CATEGORIES } from '../../../types/domain';
import type { Category } from '../../../types/domain';
import { parseDomainName } from '../../domainName';
import { splitWords } from './normalizeText';

const FALSE_WORDS = new Set(
  splitWords(`no n not don doesn won none never notpresent false f off disabled disable deactivated inactive
    manual manually public visible unprotected unsupported unavailable ineligible
    cancelled canceled expire expired autoexpire autodelete delete
    nein nicht kein aus falsch inaktiv deaktiviert manuell gekündigt öffentlich
    non faux inactif désactivé désactivée manuel falso desactivado desactivada inactivo
    não desativado desativada inativo público disattivato disattivo manuale
    nee niet uit onwaar handmatig nej nei ei ne nem nie wyłączone hayır kapalı
    нет не ні выкл выключено отключено ложь
    否 未开启 未开通 关闭 已关闭 手动续费 不续费 いいえ 無効 未設定 なし 無 オフ 아니오 아니요`),
);
const TRUE_WORDS = new Set(
  splitWords(`yes y true t x on enabled enable activated active auto automatic automatically
    autorenew renew private privacy protected hidden redacted whoisguard full partial high low included
    ja j an ein wahr aktiv aktiviert automatisch privat oui vrai actif activée automatique
    sí verdadero activado activada activo activa automático automática privado
    sim verdadeiro ativado ativada ativo ativa vero attivo attivato
    aan waar actief kyllä ano igen tak włączone evet açık
    да так вкл включено истина
    是 开启 已开启 已开通 自动续费 はい 有効 設定済 設定済み あり 有 オン 예`),
);
const MAX_BOOLEAN_LENGTH = 60;
const TRUE_SYMBOL = /^(?:1(?:[.,]0+)?|[✓✔☑✅○◯+]\ufe0f?)$/;
const FALSE_SYMBOL = /^(?:0(?:[.,]0+)?|[✗✘✕✖×❌☐]\ufe0f?)$/;

const DOT_BEFORE_LETTERS = /[^\s.][.。．][^\s\d.]{2}/;
// As in "example.com/.net", which would otherwise be read as a URL with a path.
const SLASH_SEPARATED_NAMES = /^[^/]+\/[\w-]*\.(?!html?|php|asp)[a-z]{2}/i;

const CATEGORIES_BY_KEY = new Map(
  CATEGORIES.map(category => [splitWords(category).join(''), category]),
);

/** Also true for a misspelt name, and for a name inside other text. */
export const mayContainHostname = (cell: string): boolean =>
  DOT_BEFORE_LETTERS.test(cell);

export const isHostname = (cell: string): boolean =>
  mayContainHostname(cell) && parseDomainName(cell) !== null;

export const hasSeveralNames = (cell: string): boolean =>
  SLASH_SEPARATED_NAMES.test(cell);

/** A negative word takes precedence, as in "auto-renew off". */
export const parseBooleanCell = (cell: string): boolean | undefined => {
  if (cell.length > MAX_BOOLEAN_LENGTH || isHostname(cell)) {
    return undefined;
  }
  const words = splitWords(cell);
  if (words.some(word => FALSE_WORDS.has(word)) || FALSE_SYMBOL.test(cell)) {
    return false;
  }
  return words.some(word => TRUE_WORDS.has(word)) || TRUE_SYMBOL.test(cell)
    ? true
    : undefined;
};

export const parseCategoryCell = (cell: string): Category | undefined =>
  CATEGORIES_BY_KEY.get(splitWords(cell).join(''));
