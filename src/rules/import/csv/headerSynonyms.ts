import type { ImportField } from '../../../types/import';

/** Each list is whitespace-separated, and each term is written without its spaces. */
interface HeaderTerms {
  /** Terms that name the field, in order of preference. */
  synonyms: string;
  /** Terms with several meanings; they match only if the cells have the field's type. */
  hints?: string;
  /** A header that contains one of these is not this field. */
  exclusions?: string;
}

/** Fields claim columns in this order, so "Renewal price" is never read as a date. */
export const HEADER_TERMS: Record<ImportField, HeaderTerms> = {
  name: {
    synonyms: `domainutf8 domainunicode domainname fqdn domain domains nomdedomaine domaine
      domäne dominio domeinnaam domein domena domene domæne domän verkkotunnus alanadı
      доменноеимя домен ドメイン名 ドメイン 域名 網域 도메인`,
    hints: 'name website site url nom naam sld',
    exclusions: `server serveur servidor dns mail registrar provider forward redirect tld
      extension contact domainhost сервер регистратор サーバ 服务器`,
  },
  renewalCost: {
    synonyms: `renewalfeefeecurrency renewalcost renewalprice renewalfee renewprice renewcost
      renewalamount annualcost yearlycost verlängerungspreis prixderenouvellement
      стоимостьпродления 更新料金 续费价格 cost price kosten preis prix coût precio preço custo
      prezzo prijs koszt cena fiyat стоимость цена 料金 価格 价格 费用 費用 가격 비용`,
    hints: `fee amount gebühr betrag tarif montant importe importo valor pris hinta ücret
      сумма 金額 金额`,
    exclusions: `purchase paid bought initial acquisition registration transfer privacy misc
      redemption restore asking sale sell sold buy binprice floor reserve offer valuation
      listprice listing market target lease minprice minimum regprice regfee first setup
      icann centre center cents micros days feed month hosting ssl kauf achat compra vent`,
  },
  expiryDate: {
    synonyms: `domainexpir registrationexpir registryexpir registryendsat newexpir expir
      expirydate expirationdate expiredate expdate validuntil validto validtill validthru
      validthrough paiduntil paidtill registereduntil ablauf läuftab gültigbis laufzeitende
      registriertbis bezahltbis laufzeitbis válidohasta válidoaté valablejusqu geldigtot
      échéance datedefin vencimiento vencimento caduc validade scadenza verval verloop
      wygaś wygasa ważnado ważności utgång utløp udløb bitiş окончани истечени истека
      оплачендо действуетдо закінчення 有効期限 更新期限 期限 満了 到期 过期 만료`,
    hints: `nextrenewal renewaldate exdate exp enddate endtime renew duedate due nextbilling
      nextpayment ends until verlängerung fällig vertragsende renouvellement renovación
      renovação vence rinnovo verleng продлени срок`,
    exclusions: `ssl tls cert zertifikat сертификат 证书 証明書 host server mail card auth privacy
      protection grace redemption drop delet notice remind days status last previous old
      updated modified changed checked transfer ownership renewed added inserted export
      listed listing sale paiddate geändert aktualisiert`,
  },
  registrationDate: {
    synonyms: `registrationdate registeredon dateregistered registrycreatedat
      createdate creationdate datecreated registrierungsdatum`,
    hints: `regist regdate creat crdate purchase bought acquired startdate since erstell angelegt
      creación criação criado creazione alta rejestracj utworz kayıt регистрац создан реєстрац
      登録 取得 注册 註冊 등록`,
    exclusions:
      'updated price cost fee zip postal phone fax registrant createdby id expir',
  },
  currency: {
    synonyms: `renewalcurrency currency currencycode währung devise moneda moeda valuta
      waluta parabirimi валюта 通貨 币种 货币 통화`,
    exclusions: 'sale offer purchase',
  },
  willRenew: { synonyms: 'plantorenew willrenew' },
  statusCheckEnabled: { synonyms: 'checkwebsite statuscheckenabled' },
  autoRenew: {
    synonyms: `autorenew autorenewal automaticrenewal automatischeverlängerung
      renouvellementautomatique renovaciónautomática renovaçãoautomática rinnovoautomatico
      автопродление 自動更新 自动续费 자동연장`,
    hints: `renewalstatus renewalmode renewaltype renewoption auto otomatik авто renewal
      verlängerung renouvellement 续费`,
    exclusions: `privacy whois ssl years period term price cost fee decision remind
      manualrenew disable donot cancel`,
  },
  whoisPrivacy: {
    synonyms: `whoisprivacy privacy privacyprotection whoisguard whoisprotection idprotect
      privacidad privacidade confidentialité 隐私保护 情報公開代行`,
    hints: 'private whois datenschutz privatsphäre скрыт',
    exclusions: `count price cost fee lock verif renew
      publicwhois whoispublic expose publish disclose disable`,
  },
  category: { synonyms: '', hints: 'categor kategor категория カテゴリ 分类' },
  registrar: {
    synonyms: `registrar registrarname currentregistrar sponsoringregistrar whereregistered
      domainhost registeredwith registeredat provider vendor anbieter registrierungsstelle registraire
      bureaudenregistrement fournisseur registrador proveedor provedor rejestrator
      регистратор реєстратор レジストラ 注册商 註冊商 등록기관`,
  },
  tags: {
    synonyms: `tags tag labels schlagwörter étiquettes etiquetas etichette tagi теги метки
      タグ 标签 태그`,
  },
  notes: {
    synonyms: `notes note notescomments comments comment remarks memo notizen notiz
      bemerkung bemerkungen kommentar remarques commentaire commentaires notas nota
      comentarios observaciones observações notities opmerkingen notatki uwagi
      заметки примечание комментарий メモ 備考 备注 메모`,
  },
};
