import type { Wordings } from '../wording';

export const importsTexts = {
  file_line_too_long: {
    en: 'Line {line} is too long to be a row of a table',
    hi: 'लाइन {line} इतनी लंबी है कि तालिका की पंक्ति नहीं हो सकती',
  },
  import_file_missing: { en: 'Choose a file to import', hi: 'इंपोर्ट करने के लिए फ़ाइल चुनें' },
  import_too_large: {
    en: 'The file is over 100 MB. Split it and import the parts',
    hi: 'फ़ाइल 100 MB से बड़ी है। इसे हिस्सों में बाँटकर इंपोर्ट करें',
  },
  import_unpacks_too_large: {
    en: 'This workbook unpacks to over 100 MB. Save it as CSV, or split it',
    hi: 'यह वर्कबुक खुलने पर 100 MB से बड़ी है। इसे CSV में सहेजें या हिस्सों में बाँटें',
  },
  import_too_many_rows: {
    en: 'The file has over {limit} rows. Split it and import the parts',
    hi: 'फ़ाइल में {limit} से ज़्यादा पंक्तियाँ हैं। इसे हिस्सों में बाँटकर इंपोर्ट करें',
  },
  import_too_many_columns: { en: 'The file has over {limit} columns', hi: 'फ़ाइल में {limit} से ज़्यादा कॉलम हैं' },
  import_too_many_names: {
    en: 'A column has over {limit} different names. Check that the columns are the right ones',
    hi: 'एक कॉलम में {limit} से ज़्यादा अलग-अलग नाम हैं। जाँच लें कि कॉलम सही हैं',
  },
  import_format_unknown: {
    en: 'This kind of file cannot be read. Save it as “CSV UTF-8” or as .xlsx',
    hi: 'इस तरह की फ़ाइल पढ़ी नहीं जा सकती। इसे “CSV UTF-8” या .xlsx में सहेजें',
  },
  import_workbook_unreadable: {
    en: 'This is not an .xlsx workbook, or it is damaged. Download or save it again',
    hi: 'यह .xlsx वर्कबुक नहीं है या ख़राब है। इसे फिर से डाउनलोड करें या सहेजें',
  },
  import_no_rows: { en: 'The file has no rows of prices', hi: 'फ़ाइल में भाव की कोई पंक्ति नहीं है' },
  import_columns_missing: {
    en: 'These are not mandi price rows. Missing columns: {columns}',
    hi: 'ये मंडी भाव की पंक्तियाँ नहीं हैं। ये कॉलम नहीं मिले: {columns}',
  },
  import_columns_miscounted: {
    en: 'The file has {count} columns, but {named} were named',
    hi: 'फ़ाइल में {count} कॉलम हैं, पर {named} के नाम दिए गए',
  },
  import_header_changes: {
    en: 'Line {line} starts a table with other columns. Import each table by itself',
    hi: 'लाइन {line} से दूसरे कॉलम वाली तालिका शुरू होती है। हर तालिका अलग से इंपोर्ट करें',
  },
  import_section_changes: {
    en: '{column} changes at the title on line {line}. Add a column for it, or import each part by itself',
    hi: 'लाइन {line} के शीर्षक से {column} में बदलाव है। इसका कॉलम जोड़ें, या हर हिस्सा अलग से इंपोर्ट करें',
  },
  import_unit_changes: {
    en: 'Line {line} names another unit for the prices. Remove it, and give the unit in the price headings or in a Unit column',
    hi: 'लाइन {line} में भाव की दूसरी इकाई लिखी है। उसे हटाएँ, और इकाई भाव के शीर्षकों में या इकाई के कॉलम में लिखें',
  },
  import_dates_swapped: {
    en: 'Some dates are text, and Excel seems to have swapped day and month in the others. Save the sheet as “CSV UTF-8” and import that',
    hi: 'कुछ तारीख़ें टेक्स्ट हैं, और लगता है कि बाकी में Excel ने दिन और महीना उलट दिया है। शीट को “CSV UTF-8” में सहेजकर इंपोर्ट करें',
  },
  import_not_open: { en: 'This file has already been saved', hi: 'यह फ़ाइल पहले ही सहेजी जा चुकी है' },
  import_not_saved: { en: 'Only a saved import can be undone', hi: 'सिर्फ़ सहेजा हुआ इंपोर्ट वापस लिया जा सकता है' },
  import_questions_open: { en: 'Answer the questions about this file first', hi: 'पहले इस फ़ाइल के सवालों के जवाब दें' },
  import_file_gone: {
    en: 'This file is no longer kept. Upload it again',
    hi: 'यह फ़ाइल अब मौजूद नहीं है। इसे फिर से अपलोड करें',
  },
  import_create_needs_admin: {
    en: 'Only an admin can create mandis and commodities',
    hi: 'नई मंडी और जिंस सिर्फ़ एडमिन बना सकते हैं',
  },

  import_ask_sheet: {
    en: 'Several sheets have prices: {sheets}. Say which to read',
    hi: 'कई शीट में भाव हैं: {sheets}। बताएँ कि कौन-सी पढ़नी है',
  },
  import_no_header: {
    en: 'The file has no header row. Name its columns',
    hi: 'फ़ाइल में कॉलम के नाम वाली पंक्ति नहीं है। कॉलम के नाम बताएँ',
  },
  import_header_short: {
    en: 'The header has {headings} names over {cells} cells. Name the columns',
    hi: '{cells} कॉलम के ऊपर सिर्फ़ {headings} नाम हैं। कॉलम के नाम बताएँ',
  },
  import_columns_unclear: {
    en: 'No column is clearly: {columns}. Name the columns',
    hi: 'ये कॉलम पहचान में नहीं आए: {columns}। कॉलम के नाम बताएँ',
  },
  import_columns_unnamed: { en: 'Choose a column for: {columns}', hi: 'इनके लिए कॉलम चुनें: {columns}' },
  import_columns_doubled: {
    en: 'More than one column could be: {columns}. Name each only once',
    hi: 'ये एक से ज़्यादा कॉलम में हैं: {columns}। हर नाम एक ही कॉलम को दें',
  },
  import_ask_price_unit: {
    en: 'The unit of the prices is unclear. Say which it is',
    hi: 'भाव की इकाई साफ़ नहीं है। इकाई बताएँ',
  },
  import_ask_arrivals_unit: {
    en: 'The file does not give the unit of its arrivals. Say which it is',
    hi: 'फ़ाइल में आवक की इकाई नहीं है। इकाई बताएँ',
  },
  import_ask_commodity: {
    en: 'The file has no commodity column. Say which commodity it is',
    hi: 'फ़ाइल में जिंस का कॉलम नहीं है। बताएँ कि यह कौन-सी जिंस है',
  },
  import_ask_state: {
    en: 'The file has no state column. Say which state its mandis are in',
    hi: 'फ़ाइल में राज्य का कॉलम नहीं है। बताएँ कि मंडियाँ किस राज्य की हैं',
  },
  import_ask_date_order: {
    en: 'Dates such as {value} may have their month first. Say which comes first',
    hi: '{value} जैसी तारीख़ों में महीना पहले हो सकता है। बताएँ कि पहले क्या आता है',
  },

  row_too_many_cells: {
    en: 'More cells than columns. A name with a comma in it needs quotes',
    hi: 'कॉलम से ज़्यादा खाने हैं। कॉमा वाले नाम को उद्धरण चिह्नों में लिखें',
  },
  row_not_reported: { en: 'The mandi did not report a price', hi: 'मंडी ने भाव नहीं बताया' },
  row_value_missing: { en: '{column} is empty', hi: '{column} खाली है' },
  row_number_unreadable: { en: '{column} “{value}” is not a number', hi: '{column} “{value}” संख्या नहीं है' },
  row_number_ambiguous: {
    en: '{column} “{value}” can be read two ways. Write it like 1,250.50',
    hi: '{column} “{value}” दो तरह से पढ़ा जा सकता है। इसे 1,250.50 की तरह लिखें',
  },
  row_number_out_of_range: {
    en: '{column} “{value}” is negative or too large',
    hi: '{column} “{value}” शून्य से कम या बहुत बड़ा है',
  },
  row_unit_unknown: { en: 'The unit “{value}” is not a known weight', hi: 'इकाई “{value}” पहचान में नहीं आई' },
  row_date_unreadable: { en: '“{value}” is not a date', hi: '“{value}” सही तारीख़ नहीं है' },
  row_text_garbled: {
    en: '{column} has unreadable characters. Save the file as “CSV UTF-8”',
    hi: '{column} के अक्षर पढ़े नहीं जा सके। फ़ाइल को “CSV UTF-8” में सहेजें',
  },
  row_text_too_long: { en: '{column} is too long', hi: '{column} बहुत लंबा है' },
  row_modal_zero: { en: 'The modal price must be above 0', hi: 'मॉडल भाव 0 से ज़्यादा होना चाहिए' },
  row_bound_zero: { en: 'The min or max price is 0', hi: 'न्यूनतम या अधिकतम भाव 0 है' },
  row_name_unknown: { en: '{column} “{value}” is not in the list', hi: '{column} “{value}” सूची में नहीं है' },
  row_name_ambiguous: { en: 'It is not clear which mandi “{value}” is', hi: 'साफ़ नहीं है कि “{value}” कौन-सी मंडी है' },
  row_name_skipped: { en: '“{value}” is skipped, as staff chose', hi: 'स्टाफ़ के चुनाव के अनुसार “{value}” छोड़ा गया' },
  row_replaces: { en: 'Replaces the stored price for this day', hi: 'इस दिन के दर्ज भाव की जगह लेगा' },
  row_repeated: { en: 'Line {line} says the same', hi: 'लाइन {line} में भी यही है' },
  row_overruled: {
    en: 'Line {line} wins, with {min} – {max} and modal {modal}',
    hi: 'लाइन {line} का भाव रहेगा: {min} – {max}, मॉडल {modal}',
  },
  row_implausible: { en: 'Very far from the usual {usual}', hi: 'आम भाव {usual} से बहुत दूर' },
} satisfies Wordings;
