import type { HeaderTerms } from './match-headers';
import type { TableField } from './table-fields';

/** The task headers in Dutch, Russian, Japanese, and simplified and traditional Chinese, best first. */
export const TRANSLATED_HEADER_TERMS: HeaderTerms<TableField> = [
  [
    'name',
    `Taaknaam, Название задачи, Наименование задачи, Наименование работ, タスク名, 作業名, 任务名称, 活动名称, 作业名称,
    任務名稱`,
  ],
  [
    'name',
    `Taak, Taken, Activiteit, Naam, Omschrijving, Задача, Задачи, Работа, Название, Наименование, タスク, 作業, 作業内容,
    作業項目, 名前, 名称, 件名, 任务, 工作内容, 任務, 名稱, 工作項目`,
  ],
  ['wbs', 'Overzichtsnummer, СДР, ИСР, WBS番号, アウトライン番号, 大纲数字, 大綱編號'],
  ['id', 'Ид, Номер, № п/п, 番号, 项次, 序号, 编号, 标识号, 作业代码, 序號, 編號, 識別碼'],
  [
    'outlineLevel',
    'Overzichtsniveau, Уровень структуры, Уровень, アウトラインレベル, レベル, 大纲级别, 层级, 大綱階層',
  ],
  ['parent', 'Bovenliggende taak, Родительская задача, 親タスク, 父任务, 父任務'],
  ['milestone', 'Mijlpaal, Веха, マイルストーン, 里程碑'],
  [
    'duration',
    'Duur, Doorlooptijd, Dagen, Длительность, Продолжительность, Дней, 期間, 日数, 所要日数, 工期, 持续时间, 天数, 天數',
  ],
  [
    'start',
    `Begindatum, Начало, Дата начала, 開始, 開始日, 開始予定日, 予定開始日, 开始, 开始时间, 开始日期, 计划开始, 计划开始时间,
    计划开始日期, 開始時間, 開始日期`,
  ],
  [
    'finish',
    `Einde, Eind, Einddatum, Окончание, Дата окончания, Конец, Завершение, 終了, 終了日, 終了予定日, 予定終了日, 期日,
    完成时间, 完成日期, 结束, 结束时间, 结束日期, 计划完成, 计划完成时间, 计划完成日期, 完成時間, 結束日期`,
  ],
  [
    'predecessors',
    `Voorafgaande taken, Voorgangers, Afhankelijk van, Предшественники, Зависимости, 先行タスク, 先行作業, 前置任务,
    紧前工作, 紧前作业, 前置任務`,
  ],
  ['successors', 'Opvolgende taken, Последователи, 後続タスク, 后续任务, 紧后工作, 後續任務'],
  [
    'percentComplete',
    `% voltooid, Percentage voltooid, Voortgang, % завершения, % выполнения, Процент завершения, Прогресс, 達成率,
    進捗率, 進捗, 完成百分比, 完成率, 完成%, 完成进度, 进度%, 進捗%, 进度, 進度`,
  ],
  ['status', 'Статус, Состояние, ステータス, 状態, 状況, 状态, 狀態'],
  ['actualStart', 'Werkelijke begindatum, Фактическое начало, 実績開始日, 实际开始时间, 实际开始, 實際開始時間'],
  ['actualFinish', 'Werkelijke einddatum, Фактическое окончание, 実績終了日, 实际完成时间, 实际完成, 實際完成時間'],
  ['constraintType', 'Type beperking, Тип ограничения, 制約の種類, 限制类型, 限制類型'],
  ['constraintDate', 'Datum van beperking, Дата ограничения, 制約の指定日, 限制日期'],
  ['deadline', 'Крайний срок, 期限, 截止日期'],
  [
    'resources',
    `Resourcenamen, Verantwoordelijke, Toegewezen aan, Wie, Названия ресурсов, Ресурсы, Исполнитель, Ответственный,
    リソース名, 担当者, 担当, 资源名称, 负责人, 责任人, 資源名稱, 負責人`,
  ],
  ['cost', 'Затраты, Стоимость, Бюджет, コスト, 費用, 予算, 成本, 费用, 预算'],
  ['actualCost', 'Werkelijke kosten, Фактические затраты, 実績コスト, 实际成本, 實際成本'],
  ['baselineStart', 'Begindatum volgens basislijn, Базовое начало, 基準開始日, 基线开始时间, 比较基准开始时间'],
  ['baselineFinish', 'Einddatum volgens basislijn, Базовое окончание, 基準終了日, 基线完成时间, 比较基准完成时间'],
  ['notes', 'Notities, Opmerkingen, Заметки, Примечание, Комментарий, メモ, 備考, 备注, 備註, 附註'],
];
