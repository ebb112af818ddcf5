import type { Trade } from "../../src/domain/trade.ts";
import { defineText, type LocalizedText } from "./localizedText.ts";

export const SERVICE_SENTENCES: Record<Trade, LocalizedText[]> = {
  plumber: [
    defineText(
      "Kran, unitaz va dush kabinalarini oʻrnataman.",
      "Устанавливаю смесители, унитазы и душевые кабины.",
      "I install taps, toilets and shower cabins.",
      "Кран, унитаз ва душ кабиналарини ўрнатаман.",
    ),
    defineText(
      "Eski quvurlarni plastik quvurga almashtiraman.",
      "Меняю старые трубы на пластиковые.",
      "I replace old pipes with plastic ones.",
      "Эски қувурларни пластик қувурга алмаштираман.",
    ),
    defineText(
      "Isitish tizimi, qozon va issiq pol montaji.",
      "Монтаж отопления, котлов и тёплого пола.",
      "Heating systems, boilers and underfloor heating installed.",
    ),
    defineText(
      "Suv oqishini topib tuzataman, tiqilgan kanalizatsiyani ochaman.",
      "Нахожу и устраняю течи, прочищаю канализацию.",
      "I find and fix leaks and clear blocked drains.",
    ),
  ],
  electrician: [
    defineText(
      "Xonadon va hovlilarda elektr simlarini toʻliq almashtiraman.",
      "Полностью меняю проводку в квартирах и частных домах.",
      "I rewire flats and houses.",
      "Хонадон ва ҳовлиларда электр симларини тўлиқ алмаштираман.",
    ),
    defineText(
      "Rozetka, qandil va yoritgichlarni oʻrnataman.",
      "Ставлю розетки, люстры и светильники.",
      "I fit sockets, chandeliers and lights.",
      "Розетка, қандил ва ёритгичларни ўрнатаман.",
    ),
    defineText(
      "Elektr shchitlarini yigʻaman, avtomat va stabilizator ulayman.",
      "Собираю щиты, подключаю автоматы и стабилизаторы.",
      "I build distribution boards and connect breakers and voltage stabilisers.",
    ),
    defineText(
      "Qisqa tutashuv sababini devorni buzmasdan topaman.",
      "Найду причину замыкания, не ломая стены.",
      "I trace short circuits without breaking the walls.",
    ),
  ],
  welder: [
    defineText(
      "Darvoza, panjara va ayvonlar yasayman.",
      "Изготавливаю ворота, решётки и навесы.",
      "I make gates, window grilles and canopies.",
      "Дарвоза, панжара ва айвонлар ясайман.",
    ),
    defineText(
      "Suv va isitish quvurlarini payvandlayman.",
      "Варю трубы водоснабжения и отопления.",
      "I weld water and heating pipes.",
      "Сув ва иситиш қувурларини пайвандлайман.",
    ),
    defineText(
      "Temir zina va tutqichlarni oʻlchamingizga moslab tayyorlayman.",
      "Металлические лестницы и перила по вашим размерам.",
      "Steel stairs and railings made to your measurements.",
    ),
    defineText(
      "Argon va elektr payvand, oʻz apparatim bilan boraman.",
      "Аргон и электросварка, выезжаю со своим аппаратом.",
      "TIG and arc welding, and I bring my own machine.",
    ),
  ],
  air_conditioning: [
    defineText(
      "Sovutish tizimlarini oʻrnataman va boshqa joyga koʻchiraman.",
      "Устанавливаю и переношу сплит-системы.",
      "I install and relocate split systems.",
      "Совутиш тизимларини ўрнатаман ва бошқа жойга кўчираман.",
    ),
    defineText(
      "Freon quyaman, ichki va tashqi bloklarni yuvaman.",
      "Заправляю фреон, мою внутренние и наружные блоки.",
      "I recharge refrigerant and wash indoor and outdoor units.",
      "Фреон қуяман, ички ва ташқи блокларни юваман.",
    ),
    defineText(
      "Invertorli konditsionerlarning plata va kompressorini taʼmirlayman.",
      "Ремонтирую платы и компрессоры инверторных кондиционеров.",
      "I repair boards and compressors of inverter air conditioners.",
    ),
    defineText(
      "Baland qavatlarda ham konditsioner oʻrnataman.",
      "Монтирую кондиционеры и на высоких этажах.",
      "I fit air conditioners on high floors too.",
    ),
  ],
  carpenter: [
    defineText(
      "Buyurtma asosida oshxona mebeli va shkaflar yasayman.",
      "Делаю кухни и шкафы на заказ.",
      "I build kitchens and wardrobes to order.",
      "Буюртма асосида ошхона мебели ва шкафлар ясайман.",
    ),
    defineText(
      "Eshik oʻrnataman, qulf va oshiq-moshiqlarni almashtiraman.",
      "Устанавливаю двери, меняю замки и петли.",
      "I hang doors and replace locks and hinges.",
      "Эшик ўрнатаман, қулф ва ошиқ-мошиқларни алмаштираман.",
    ),
    defineText(
      "Yongʻoq va qaragʻaydan soʻri, stol va javonlar yasayman.",
      "Топчаны, столы и полки из ореха и сосны.",
      "Tapchans, tables and shelves in walnut and pine.",
    ),
    defineText(
      "Mebel yigʻaman va eskisini taʼmirlayman.",
      "Собираю мебель и реставрирую старую.",
      "I assemble furniture and restore old pieces.",
    ),
  ],
  painter: [
    defineText(
      "Devor va shiftlarni tekislab, boʻyayman.",
      "Выравниваю и крашу стены и потолки.",
      "I level and paint walls and ceilings.",
      "Девор ва шифтларни текислаб, бўяйман.",
    ),
    defineText(
      "Har xil turdagi gulqogʻozlarni yopishtiraman.",
      "Клею обои любых видов.",
      "I hang wallpaper of every kind.",
      "Ҳар хил турдаги гулқоғозларни ёпиштираман.",
    ),
    defineText(
      "Dekorativ suvoq va fasad boʻyash ishlari.",
      "Декоративная штукатурка и покраска фасадов.",
      "Decorative plaster and facade painting.",
    ),
    defineText(
      "Rang tanlashga yordam beraman, mebel va polni yopib ishlayman.",
      "Помогу подобрать цвет, мебель и пол укрываю плёнкой.",
      "I help choose the colour and cover the furniture and floor.",
    ),
  ],
  appliance: [
    defineText(
      "Kir yuvish mashinalarini uyingizda tuzataman.",
      "Ремонтирую стиральные машины на дому.",
      "I repair washing machines at your home.",
      "Кир ювиш машиналарини уйингизда тузатаман.",
    ),
    defineText(
      "Barcha rusumdagi muzlatgichlarni tuzataman.",
      "Чиню холодильники всех марок.",
      "I fix fridges of every make.",
      "Барча русумдаги музлатгичларни тузатаман.",
    ),
    defineText(
      "Plita, duxovka va idish yuvish mashinalarini ulayman va taʼmirlayman.",
      "Подключаю и ремонтирую плиты, духовки и посудомойки.",
      "I connect and repair cookers, ovens and dishwashers.",
    ),
    defineText(
      "Televizor va mayda maishiy texnika taʼmiri, ehtiyot qismlar bor.",
      "Ремонт телевизоров и мелкой техники, запчасти в наличии.",
      "Televisions and small appliances repaired, with parts in stock.",
    ),
  ],
  general_laborer: [
    defineText(
      "Gʻisht teraman, beton quyaman, suvoq qilaman.",
      "Кладу кирпич, заливаю бетон, штукатурю.",
      "I lay bricks, pour concrete and plaster.",
      "Ғишт тераман, бетон қуяман, сувоқ қиламан.",
    ),
    defineText(
      "Hovliga bruschatka, xonalarga kafel yotqizaman.",
      "Укладываю брусчатку во дворе и кафель в комнатах.",
      "I lay paving in yards and tiles indoors.",
      "Ҳовлига брусчатка, хоналарга кафел ётқизаман.",
    ),
    defineText(
      "Tom yopaman va tarnovlarni almashtiraman.",
      "Перекрываю крыши и меняю водостоки.",
      "I cover roofs and replace gutters.",
    ),
    defineText(
      "Devor buzish va uydagi har qanday mayda taʼmir ishlari.",
      "Демонтаж стен и любой мелкий ремонт по дому.",
      "Wall removal and any small repair around the house.",
    ),
  ],
  day_laborer: [
    defineText(
      "Koʻchishda yordam beraman, yuk ortaman va tushiraman.",
      "Помогаю с переездом, гружу и разгружаю.",
      "I help with moves, loading and unloading.",
      "Кўчишда ёрдам бераман, юк ортаман ва тушираман.",
    ),
    defineText(
      "Tomorqa chopaman, daraxt butayman, hovli tozalayman.",
      "Вскопаю огород, обрежу деревья, уберу двор.",
      "I dig gardens, prune trees and clear yards.",
      "Томорқа чопаман, дарахт бутайман, ҳовли тозалайман.",
    ),
    defineText(
      "Qurilish mollarini istalgan qavatga koʻtaraman, chiqindini olib chiqaman.",
      "Подниму стройматериалы на любой этаж, вынесу мусор.",
      "I carry building materials to any floor and take the rubble away.",
    ),
    defineText(
      "Kunbay yoki soatbay ishlayman, kerak boʻlsa sheriklarim bor.",
      "Работаю по дням или по часам, при необходимости приду с напарниками.",
      "I work by the day or the hour and can bring a crew.",
    ),
  ],
};
