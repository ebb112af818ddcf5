import { beforeEach, expect, it } from "vitest";
import { setUpTestServer } from "../../../test/testServer.ts";
import { loadBundledData } from "../../loadBundledData.ts";
import { importAddresses } from "../imports/service.ts";
import { geocodeAddress } from "./service.ts";

const server = setUpTestServer();

// The expected locations, and those that a part in the wrong role would match.
// Names: © OpenStreetMap contributors (ODbL). Positions are approximate.
const ADDRESSES = `kind,name_uz,name_ru,lat,lng,district_id
street,Kalandar koʻchasi,Каландар улица,41.33,69.33,mirzo-ulugbek
street,Oʻzbekiston koʻchasi,Узбекистан улица,41.35,69.19,olmazor
street,Olmazor koʻchasi,Алмазар улица,41.35,69.22,olmazor
street,Ulugʻbek koʻchasi,Улугбек улица,41.39,69.26,yunusobod
street,Xitoy koʻchasi,Китай улица,41.36,69.25,olmazor
street,Minor koʻchasi,Минор улица,41.33,69.27,yunusobod
street,Xonobodtepa shoh koʻchasi,Ханабадтепа проспект,41.23,69.2,sergeli
street,Toshkent Qoʻyliq yoʻli,Ташкент Куйлюк дорога,41.2,69.4,
neighborhood,Qoraqamish 2/4 dahasi,Каракамыш 2/4,41.37,69.21,olmazor`;

beforeEach(async () => {
  await loadBundledData(server.pool);
  await importAddresses(server.pool, ADDRESSES);
});

const QUERIES_BY_KIND: Record<string, Record<string, string[]>> = {
  "an abbreviation as a type or an initial": {
    "Minor metrosi": ["м. Минор", "ст. м. Минор", "m.Minor", "Минор метро бекати"],
    "Amir Temur shoh koʻchasi": ["пр-т Амира Темура", "пр. А. Темура 108", "А.Темур шоҳ кўчаси"],
    "Sharof Rashidov shoh koʻchasi": ["Sh. Rashidov shox k. 16A", "Ш.Рашидов кўч. 16"],
    "Qoʻyliq-4": ["Ташкент, м-в Куйлюк 4", "ж/м Куйлюк-4", "Toshkent sh., Mirobod t., Qo'yliq-4"],
  },
  "a contracted district name": { "Yunusobod-11": ["Ю-Абад 11"], "Chilonzor-20": ["Ч-зар 20"] },
  "the country, city and district as context": {
    "Kalandar koʻchasi": [
      "улица Каландар, Узбекистан",
      "Kalandar ko'chasi, Toshkent, O'zbekiston",
      "Ўзбекистон Республикаси Тошкент шаҳри Каландар кўчаси",
    ],
    "Qoraqamish 2/4 dahasi": [
      "Алмазарский р-н, Кора Камыш 2/4",
      "Olmazor tumani Qoraqamish 2/4 15-uy",
      "Олмазор т., Қорақамиш 2/4",
    ],
    "Temur Malik koʻchasi": [
      "М.Улугбекский р-н, ул. Темур Малик",
      "M.Ulug'bek tumani, Temur Malik ko'chasi 3",
    ],
    Chirchiq: ["г. Чирчик, ул. Навои 5"],
  },
  "an area as the address when nothing else names one": {
    "Chilonzor-9": ["Chilonzor tumani, 9-mavze, 12-uy", "Чиланзарский район, 9 квартал"],
    "Parkent koʻchasi": ["Паркентская, 5"],
    Toshkent: ["Ташкент, Узбекистан"],
  },
  "postcodes, houses and flats as such": {
    "Chilonzor-9": [
      "100115, Чиланзар 9",
      "12 дом Чиланзар 9",
      "12 Chilonzor 9",
      "Чиланзар 9 кв 12 дом",
      "12-уй, Чилонзор 9",
      "Чиланзар 9, 3 подъезд, 2 этаж",
    ],
    "Sergeli-5": ["Сергели 5, 20-хона", "Sergeli 5 20-xonadon"],
  },
  "a number in words or Roman numerals": {
    "Chilonzor-9": ["Чиланзар девятый квартал", "Чилонзор тўққизинчи мавзе", "Чиланзар IX"],
    "Chilonzor-21": ["Чиланзар двадцать первый квартал", "Chilonzor yigirma birinchi daha"],
    "Yunusobod-12": ["Yunusobod o'n ikkinchi mavze"],
  },
  "е as ё": { "Qiyot (C-5)": ["Киет", "Qiyet"], "Bunyodkor shoh koʻchasi": ["пр. Бунедкор"] },
  "directions after the address as directions": {
    "Chilonzor-9": ["Чиланзар 9, возле Корзинки", "Chilonzor 9, mo'ljal: Qatortol bozori"],
    "Oybek metrosi": ["у метро Айбек", "Oybek metrosi oldida"],
    "Oloy bozori": ["за Алайским базаром"],
  },
};

it.each(Object.entries(QUERIES_BY_KIND))("reads %s", async (_, queriesByName) => {
  for (const [name, queries] of Object.entries(queriesByName)) {
    for (const query of queries) {
      const [result] = await geocodeAddress(server.context, query, null, "uz");
      expect.soft(result?.name, query).toBe(name);
    }
  }
});

it("finds nothing for a type word or a number alone", async () => {
  for (const query of ["street", "12", "улица", "кўчаси", "улица 12", "дом 5", "район", "100115"]) {
    expect.soft(await geocodeAddress(server.context, query, null, "uz"), query).toEqual([]);
  }
});
