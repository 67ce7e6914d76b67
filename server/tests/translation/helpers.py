def add_thai_translation(integrations, thai_text, english_text):
    integrations.translator.add_translation(
        thai_text, source_language="th", target_language="en", translated_text=english_text
    )
