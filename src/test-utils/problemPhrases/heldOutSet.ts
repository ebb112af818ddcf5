/** Model-labelled queries, separated by "|". Never tune the vocabulary on them: write a new set. */
export const HELD_OUT_SET = {
  plumber: `krandan zang suv kelyapti | unitaz tinmay suv oqizyapti | rakovinadan sassiq hid | batareyalar isimayapti | dushning shlangi teshildi | podvalni suv bosib ketdi
    ваннадан сув кетмаяпти | сув ҳисоблагичини алмаштириш | колонка ёнмай қолди | ошхонада труба ёрилди
    из-под ванны лужа | гудят трубы | перенести полотенцесушитель | нет горячей воды | унитаз шатается | techet bachok | заменить стояк
    toilet keeps running | bad smell from the drains | replace the shower head | frozen pipes`,
  electrician: `rozetkalar qizib ketyapti | podyezdda lampa kuygan | svet o'chib yonyapti | hovliga kabel tortish | schetchik aylanmayapti | stabilizator ulash
    симлар куйиб кетди | қандилни улаш | уч фаза ўтказиш | ошхонада свет ёнмаяпти
    вырубило свет во всей квартире | оплавилась розетка | собрать электрощиток | не работает звонок | провести линию на кухню | zamena provodki | лампочки быстро перегорают
    fuse blew | dead sockets in the kitchen | garden lights installation | exposed wires in the hall`,
  welder: `darvoza yasatmoqchiman | temir panjara uzilib ketdi | mashinaga naves kerak | bakning teshigini payvandlash | kalitka osilib qoldi
    зинага тутқич темирдан | гараж дарвозаси ёпилмаяпти | сварка аппарати билан уста
    просели ворота | изготовить оградку | лопнул шов на баке | лестница из металла на второй этаж | усилить балкон уголком | svarochnye raboty
    gate hinge snapped | make a steel canopy | rusty balcony railings | tig welding`,
  air_conditioning: `konditsioner yoqilmayapti | konditsanerni boshqa xonaga ko'chirish | kondisioner shovqin qilyapti | konditsionerga profilaktika | tashqi bloki ishlamayapti
    кондиционер сув томизяпти | сплит ўрнатиш нархи | кондиционер устаси
    кондиционер не включается | воняет из кондёра | повесить кондиционер | обмерзает внешний блок | плохая вентиляция в кафе | zapravka kondera
    ac remote not working | air conditioning smells | move my ac unit | ventilation is noisy`,
  carpenter: `eshik g'ichirlayapti | shkafning oynasi tushdi | yangi qulf qo'yish | bolalar karavotini yig'ish | derazadan shamol kiryapti | yog'ochdan so'ri yasash
    тортмаси чиқмаяпти | ламинат шишиб кетди | эшикка замок қўйиш | стулларни таъмирлаш
    заклинило замок | отвалилась дверца тумбочки | вздулся ламинат | сделать кухню на заказ | продавился диван | ustanovit dver | дует из окна
    door won't close | build a bookshelf | wobbly dining table | key snapped in the lock`,
  painter: `shiftni bo'yash kerak | yotoqxonaga oboy | devorning bo'yog'i ko'chyapti | panjarani bo'yatish | devorlarni shpatlevka qilish
    хоналарни оқлатиш | полни краскалаш | деворда моғор
    покрасить потолок в ванной | обои пузырятся | закрасить пятна после потопа | подготовить стены под покраску | покрыть пол лаком | malyar nujen
    paint two rooms | hang wallpaper | water stain on the ceiling | exterior painting`,
  appliance: `kir mashina suv olmayapti | xolodilnik muz bog'layapti | televizor ekrani qorayib qoldi | plitaning konforkasi yonmayapti | dazmol qizimayapti | vityajka ishlamayapti
    кир ювиш машинасининг эшиги очилмаяпти | музлатгичга фреон қуйиш | чангютгич тортмаяпти | микротўлқинли печ
    стиральная машина бьёт током | в холодильнике не горит лампочка | духовка не держит температуру | подключить посудомоечную машину | телевизор не ловит каналы | remont holodilnikov | кофемашина протекает
    washer won't spin | microwave stopped heating | gas cooker won't ignite | vacuum lost suction`,
  general_laborer: `polga styajka quyish | g'ishtdan oshxona qurish | tomdan suv o'tyapti | eski kafelni ko'chirish | hovliga plitka yotqizish
    девор уриш керак | том ёпадиган уста | бетон қоришга одам
    выложить фартук плиткой | забетонировать двор | зашить стену гипсокартоном | починить водосток | пристройка к дому | ukladka kafelya
    tile the bathroom | garden wall collapsed | roof repair | need a builder's helper`,
  day_laborer: `yuk ko'tarishga yigitlar kerak | tomorqani ag'darish | kanalizatsiyaga chuqur qazish | eski mebelni olib chiqib tashlash | uzumni ko'mish
    ғишт ташиш | ариқ тозалаш | кунлик ишчилар
    занести холодильник | покосить траву на даче | перекидать песок | вывезти старую мебель | уборка после ремонта | nujen gruzchik
    load a van | take away old junk | weed the garden | digging a hole for a septic tank`,
  unrelated: `xayrli kun | samolyot bileti | dori yetkazish | haydovchilik guvohnomasi | kitob do'koni | to'yga qo'shiqchi | ish haqi qachon | somsa qayerda | advokat maslahati | sport zali
    туғилган кун табриги | кўз шифокори | автобус жадвали | гўшт нархи | пул ўтказиш | янгиликлар
    добрый вечер | вызвать такси | записаться к врачу | рецепт борща | уроки гитары | сколько времени | новости спорта | купить телефон | сиделка для бабушки | оформить визу | spokoynoy nochi | hochu est
    thank you | hotel booking | coffee shop | piano lessons | lost my wallet | job interview | music festival | zxcvbn | dentist appointment | weather forecast | buy shoes | currency exchange`,
};
