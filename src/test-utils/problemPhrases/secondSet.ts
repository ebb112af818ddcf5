/** Model-labelled queries written after the vocabulary, separated by "|". */
export const SECOND_SET = {
  plumber: `vannaxonada suv to'planib qolyapti | oshxonadagi moyka tagidan suv chiqyapti | ariston qizdirmayapti | dush kabina o'rnatib berish | suv nasosi tortmayapti | kotyol o'chib qolyapti
    унитазнинг бачоги тўлмаяпти | қўшнини сув босди | трубалар музлаб қолди | хонадонга сув тортиш
    вода плохо уходит из ванны | воняет из слива | поменять гибкую подводку | батареи еле тёплые | сорвало вентиль | zabilsya unitaz | смеситль капает
    kitchen sink is draining slowly | water all over the bathroom floor | radiators are cold | dripping fawcet`,
  electrician: `yarim uyda svet yo'q | probka kuyib ketdi | lampochka tez-tez kuyadi | hovliga projektor qo'yish | simlar eskirgan almashtirish kerak | tok urayapti
    включател босилмаяпти | янги уйга электр ўтказиш | щитда автомат қизияпти | домофон ишламай қолди
    пропало электричество в одной комнате | бьёт током от ванны | перенести розетки | скачет напряжение | подключить точечные светильники | vybilo avtomat | элетрик срочно
    half the house has no electricity | outlet is buzzing | hang a pendant light | electrcian needed`,
  welder: `darvozaning qulog'i sinib ketdi | derazaga reshotka qo'yish | uzumga temir so'ri qilish | gaz trubasini svarka qilish | balkonga perila
    ҳовлига навес қилдирмоқчиман | темир устун ўрнатиш | пайвандчи уста
    откатные ворота заедают | приварить петли к гаражу | сварить каркас для бака | забор из профиля | козырёк над входом | varit metall
    broken iron gate | fabricate a metal staircase | security bars for the balcony | cracked steel bracket`,
  air_conditioning: `konditsioner pulti ishlamayapti | kandisioner muzlab qolyapti | konditsionerni yechib olish | kondisionerdan hid kelyapti | ofisga ventilyatsiya
    кондиционерни ювиш керак | кандицанер совуқ бермаяпти | фреони тугаган
    кондей дует тёплым | демонтаж кондиционера | капает с внутреннего блока | обслуживание сплит-системы | дозаправка фреоном | ustanovka konditsionera
    a/c blows warm air | air conditoner is noisy | clean the ac filters | mini split installation`,
  carpenter: `eshikning ruchkasi chiqib ketdi | kalit qulfda sinib qoldi | divanni qayta qoplash | oshxona shkafining petlyasi | pol taxtalari chirigan | akfa rom yopilmayapti
    жавон ясатмоқчиман | эшик ўрнатиш керак | стол қимирлаяпти | паркетни янгилаш
    захлопнулась дверь | шкаф-купе не едет | отрегулировать пластиковые окна | расшатался стул | постелить линолеум | pomenyat zamok | сборка кровати
    locked out of my flat | kitchen cabinets falling apart | put up some shelves | sticking window`,
  painter: `xonani bo'yatmoqchiman | devorlarga emulsiya surish | eski oboyni ko'chirish | derazalarni bo'yab berish | shiftda dog' paydo bo'ldi
    фасадга травертин қилиш | уйни оҳаклаш | бўёқчи аёл керак
    освежить стены в детской | отошли обои | зашпаклевать трещины | перекрасить кухонные фасады | декоративная штукатурка | pokleit oboi
    living room needs a fresh coat | touch up the ceiling | strip old wallpaper | varnishing a table`,
  appliance: `kir moshinam aylanmayapti | muzlatgichning tagidan suv oqyapti | televizorning ovozi yo'q | duxovka pishirmayapti | mikrovolnovka isitmay qoldi | pilesos tortmayapti
    совутгич музламаяпти | идиш ювиш машинаси хато беряпти | газ плитаси ёнмаяпти | тикув машинаси устаси
    машинка не отжимает | гудит холодос | индукционная панель не включается | полосы на экране телевизора | утюг не греет | ne rabotaet duhovka | холодилник шумит
    dishwasher not draining | freezer full of ice | tumble dryer squeaks | refridgerator repair`,
  general_laborer: `hammomga kafel yopishtirish | hovliga beton qilish | tomni yopish kerak | shlakoblokdan devor ko'tarish | gipsokarton shift qilish
    эски молхонани бузиш | йўлакка брусчатка | қурилишга ишчи
    отвалилась плитка | утеплить балкон | сломать стену между кухней и залом | залить фундамент | просверлить пару отверстий | remont kryshi
    small jobs around the house | cracked floor tiles | pour a concrete path | fix the gutters`,
  day_laborer: `bir kunga ikkita ishchi kerak | mebelni 5-qavatga olib chiqish | bog'dagi o'tlarni yulish | qurilish chiqindisini olib ketish | sement tushirish
    картошка кавлаш | томдан қор тушириш | ертўлани тозалаш
    разгрузить фуру | выкорчевать пень | помочь перевезти вещи | прибраться во дворе | спустить пианино | nujny gruzchiki
    clear out the garage | two men to unload a truck | cut down a tree | rake the leaves`,
  unrelated: `qalaysiz | namoz vaqtlari | poyezd chiptasi | bolalar bog'chasi | ish qidiryapman | telefon raqamim | tort buyurtma qilish | kino ko'rmoqchiman | pasport olish | mashina sotaman
    яхшимисиз | шифокор чақириш | бозор нархлари | тўйхона ижараси | мактаб дарслиги | соч олдириш
    спасибо большое | заказать плов | стоматолог рядом | снять квартиру | репетитор по физике | где мой заказ | массаж спины | выгул собак | цветы с доставкой | смотреть сериал | skolko stoit | dobroe utro
    good morning | order pizza | football scores | babysitter tonight | train times | wedding photographer | forgot my password | qwerty | yoga classes | sell my car | pharmacy open now | learn spanish`,
};
