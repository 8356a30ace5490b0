import { createTermLookup } from '../../../text/term-index';

/** Returns 1 for January to 12 for December. */
export const parseMonthName = createTermLookup<number>([
  [1, 'jan, january, januar, jän, jänner, janv, janvier, ene, enero, janeiro, gen, gennaio'],
  [2, 'feb, febr, february, februar, fév, févr, février, febrero, fevereiro, febbraio'],
  [3, 'mar, march, mrz, märz, mars, marzo, março'],
  [4, 'apr, april, avr, avril, abr, abril, aprile'],
  [5, 'may, mai, mayo, maio, mag, maggio, maj'],
  [6, 'jun, june, juni, juin, junio, junho, giu, giugno'],
  [7, 'jul, july, juli, juil, juill, juillet, julio, julho, lug, luglio'],
  [8, 'aug, august, aoû, août, ago, agosto'],
  [9, 'sep, sept, september, septembre, septiembre, set, setiembre, setembro, settembre'],
  [10, 'oct, october, okt, oktober, octobre, octubre, out, outubro, ott, ottobre'],
  [11, 'nov, november, novembre, noviembre, novembro'],
  [12, 'dec, december, dez, dezember, décembre, dic, diciembre, dezembro, dicembre'],
  [1, 'januari, янв, январь, января'],
  [2, 'februari, фев, февр, февраль, февраля'],
  [3, 'mrt, maart, мар, март, марта'],
  [4, 'апр, апрель, апреля'],
  [5, 'mei, май, мая'],
  [6, 'июн, июнь, июня'],
  [7, 'июл, июль, июля'],
  [8, 'augustus, авг, август, августа'],
  [9, 'сен, сент, сентябрь, сентября'],
  [10, 'окт, октябрь, октября'],
  [11, 'ноя, нояб, ноябрь, ноября'],
  [12, 'дек, декабрь, декабря'],
]);

/** Returns 0 for Sunday to 6 for Saturday. */
export const parseWeekdayName = createTermLookup<number>([
  [0, 'su, sun, sunday, so, sonntag, dim, dimanche, dom, domingo, domenica, zo, zondag, вс'],
  [1, 'mo, mon, monday, montag, lun, lundi, lunes, seg, segunda, lunedì, ma, maandag, пн'],
  [2, 'tu, tue, tues, tuesday, di, dienstag, mar, mardi, martes, ter, terça, martedì, dinsdag, вт'],
  [3, 'we, wed, wednesday, mi, mittwoch, mer, mercredi, mié, miércoles, qua, quarta, mercoledì, wo, woensdag, ср'],
  [
    4,
    'th, thu, thur, thurs, thursday, do, donnerstag, jeu, jeudi, jue, jueves, qui, quinta, gio, giovedì, donderdag, чт',
  ],
  [5, 'fr, fri, friday, freitag, ven, vendredi, vie, viernes, sex, sexta, venerdì, vr, vrijdag, пт'],
  [6, 'sa, sat, saturday, samstag, sam, samedi, sáb, sábado, sabato, za, zaterdag, сб'],
]);
