import type { Trade } from "../../src/domain/trade.ts";
import { parseText, type LocalizedText } from "./localizedText.ts";

export interface DemoJob {
  /** The client's order note. */
  note: LocalizedText;
  /** The first sentence of the review. */
  result: LocalizedText;
}

function defineJob(note: string, result: string): DemoJob {
  return { note: parseText(note), result: parseText(result) };
}

/** A trade's jobs are in the order of its illustrated scenes, so a review matches its photo. */
export const JOBS: Record<Trade, DemoJob[]> = {
  plumber: [
    defineJob(
      "Rakovina krani oqyapti|Течёт кран на раковине|The basin tap is leaking",
      "Kran va sifonni almashtirib berdi.|Заменил смеситель и сифон.|He replaced the tap and the trap.",
    ),
    defineJob(
      "Suv isitgich oʻrnatish kerak|Нужно установить водонагреватель|A water heater needs installing",
      "Suv isitgichni oʻrnatib, quvurlarini uladi.|Повесил водонагреватель и подвёл трубы.|He mounted the water heater and ran the pipes.",
    ),
    defineJob(
      "Vanna va dushni ulash kerak|Подключить ванну и душ|Connect a bath and a shower",
      "Vanna va yangi dushni oʻrnatdi.|Установил ванну и новый душ.|He fitted the bath and a new shower.",
    ),
    defineJob(
      "Radiator isimayapti|Не греет батарея|The radiator stays cold",
      "Eski radiatorni yangisiga almashtirdi.|Поменял старую батарею на новую.|He swapped the old radiator for a new one.",
    ),
  ],
  electrician: [
    defineJob(
      "Avtomat tez-tez oʻchib qolyapti|Постоянно выбивает автомат|The breaker keeps tripping",
      "Elektr shchitini qaytadan yigʻdi.|Заново собрал электрощит.|He rebuilt the distribution board.",
    ),
    defineJob(
      "Oshxonaga chiroq osish kerak|Повесить светильники на кухне|Hang lights in the kitchen",
      "Stol ustiga uchta chiroq osib berdi.|Повесил три светильника над столом.|He hung three lamps over the table.",
    ),
    defineJob(
      "Rozetka uchqun chiqaryapti|Искрит розетка|A socket is sparking",
      "Rozetka va yoqqichlarni almashtirdi.|Заменил розетки и выключатели.|He replaced the sockets and switches.",
    ),
    defineJob(
      "Mehmonxonaga qandil oʻrnatish|Установить люстру в зале|Fit a chandelier in the living room",
      "Katta qandilni yigʻib, oʻrnatdi.|Собрал и повесил большую люстру.|He assembled and hung a large chandelier.",
    ),
  ],
  welder: [
    defineJob(
      "Hovliga darvoza kerak|Нужны ворота во двор|We need a gate for the yard",
      "Hovlimizga darvoza yasab berdi.|Сварил нам ворота во двор.|He made a gate for our yard.",
    ),
    defineJob(
      "Zinaga tutqich qilish kerak|Сделать перила на лестницу|Make a railing for the stairs",
      "Zinaga temir tutqich oʻrnatdi.|Поставил перила на лестницу.|He put a steel railing on the stairs.",
    ),
    defineJob(
      "Derazaga panjara kerak|Нужна решётка на окно|A window needs a grille",
      "Derazaga panjara yasab, oʻrnatdi.|Изготовил и поставил решётку на окно.|He made and fitted a window grille.",
    ),
    defineJob(
      "Eshik ustiga soyabon kerak|Нужен козырёк над входом|We need a canopy over the door",
      "Kirish eshigi ustiga soyabon qildi.|Сделал козырёк над входом.|He built a canopy over the entrance.",
    ),
  ],
  air_conditioning: [
    defineJob(
      "Mehmonxonaga konditsioner oʻrnatish|Установить кондиционер в зале|Install an air conditioner in the living room",
      "Mehmonxonaga konditsioner oʻrnatdi.|Установил кондиционер в зале.|He installed the living room air conditioner.",
    ),
    defineJob(
      "Tashqi blok shovqin qilyapti|Шумит наружный блок|The outdoor unit is noisy",
      "Tashqi blokni yangi kronshteynga oʻrnatdi.|Перевесил наружный блок на новые кронштейны.|He moved the outdoor unit onto new brackets.",
    ),
    defineJob(
      "Konditsionerdan suv tomyapti|Капает из кондиционера|The air conditioner is dripping",
      "Yotoqxonadagi konditsionerni yuvib, tozaladi.|Промыл и почистил кондиционер в спальне.|He washed and serviced the bedroom unit.",
    ),
    defineJob(
      "Konditsioner sovutmayapti|Кондиционер не холодит|The air conditioner is not cooling",
      "Bosimni tekshirib, freon quydi.|Проверил давление и заправил фреон.|He checked the pressure and recharged it.",
    ),
  ],
  carpenter: [
    defineJob(
      "Oshxona mebeli kerak|Нужен кухонный гарнитур|We need kitchen cabinets",
      "Oshxona mebelini oʻlchab, yasab berdi.|Сделал кухню по нашим размерам.|He built the kitchen to our measurements.",
    ),
    defineJob(
      "Xona eshigini oʻrnatish|Установить межкомнатную дверь|Hang an interior door",
      "Yangi eshikni qulfi bilan oʻrnatdi.|Установил новую дверь с замком.|He hung a new door with a lock.",
    ),
    defineJob(
      "Kitob javoni kerak|Нужен книжный стеллаж|We need a bookcase",
      "Kitob javoni yasab berdi.|Сделал книжный стеллаж.|He built us a bookcase.",
    ),
    defineJob(
      "Hovliga soʻri kerak|Нужен топчан во двор|We need a tapchan for the yard",
      "Hovliga yogʻoch soʻri yasadi.|Собрал деревянный топчан во дворе.|He built a wooden tapchan in the yard.",
    ),
  ],
  painter: [
    defineJob(
      "Mehmonxona devorini boʻyash|Покрасить стены в зале|Paint the living room walls",
      "Mehmonxona devorlarini boʻyadi.|Покрасил стены в зале.|He painted the living room walls.",
    ),
    defineJob(
      "Bolalar xonasini boʻyash|Покрасить детскую|Paint the nursery",
      "Bolalar xonasiga rasm solib, boʻyadi.|Покрасил детскую с рисунком на стене.|He painted the nursery with a mural.",
    ),
    defineJob(
      "Uy fasadini boʻyash kerak|Покрасить фасад дома|Paint the front of the house",
      "Uyning fasadini boʻyab berdi.|Покрасил фасад дома.|He painted the front of the house.",
    ),
    defineJob(
      "Yotoqxonaga gulqogʻoz yopishtirish|Поклеить обои в спальне|Wallpaper the bedroom",
      "Yotoqxonaga gulqogʻoz yopishtirdi.|Поклеил обои в спальне.|He wallpapered the bedroom.",
    ),
  ],
  appliance: [
    defineJob(
      "Kir mashina suvni chiqarmayapti|Стиральная машина не сливает воду|The washing machine will not drain",
      "Kir mashinaning nasosini almashtirdi.|Заменил насос в стиральной машине.|He replaced the washing machine pump.",
    ),
    defineJob(
      "Muzlatgich sovutmayapti|Холодильник не морозит|The fridge is not cooling",
      "Muzlatgichni uyning oʻzida tuzatdi.|Починил холодильник прямо на дому.|He fixed the fridge on the spot.",
    ),
    defineJob(
      "Duxovka qizimayapti|Не греет духовка|The oven does not heat",
      "Duxovkaning isitgichini almashtirdi.|Поменял нагреватель в духовке.|He replaced the oven element.",
    ),
    defineJob(
      "Televizorda tasvir yoʻq|У телевизора пропало изображение|The television has no picture",
      "Televizorning yoritgichini tuzatdi.|Отремонтировал подсветку телевизора.|He repaired the television backlight.",
    ),
  ],
  general_laborer: [
    defineJob(
      "Gʻishtdan devor koʻtarish kerak|Выложить кирпичную стену|Build a brick wall",
      "Hovliga gʻisht devor koʻtardi.|Выложил кирпичную стену во дворе.|He built a brick wall in the yard.",
    ),
    defineJob(
      "Yoʻlakka bruschatka yotqizish|Уложить брусчатку на дорожку|Pave the garden path",
      "Yoʻlakka bruschatka yotqizdi.|Уложил брусчатку на дорожке.|He paved the garden path.",
    ),
    defineJob(
      "Devorga kafel terish kerak|Положить кафель на стену|Tile a wall",
      "Devorga naqshli kafel terdi.|Выложил стену узорной плиткой.|He tiled the wall with patterned tiles.",
    ),
    defineJob(
      "Tomdan chakka oʻtyapti|Протекает крыша|The roof is leaking",
      "Tomni qaytadan yopib berdi.|Заново перекрыл крышу.|He re-covered the roof.",
    ),
  ],
  day_laborer: [
    defineJob(
      "Koʻchishga yordam kerak|Нужна помощь с переездом|We need help moving",
      "Hamma qutilarni yangi uyga tashib berdi.|Перенёс все коробки в новую квартиру.|He carried every box into the new flat.",
    ),
    defineJob(
      "Tomorqani chopish kerak|Вскопать огород|Dig over the garden",
      "Tomorqani chopib, egat oldi.|Вскопал огород и сделал грядки.|He dug the garden and made the beds.",
    ),
    defineJob(
      "Mashinaga yuk ortish kerak|Загрузить машину|Load a lorry",
      "Yuklarni mashinaga ortib berdi.|Загрузил вещи в машину.|He loaded everything onto the lorry.",
    ),
    defineJob(
      "Hovlini tozalash kerak|Убрать двор|Clear the yard",
      "Hovlini xazon va shoxlardan tozaladi.|Убрал двор от листьев и веток.|He cleared the yard of leaves and branches.",
    ),
  ],
};
