{{ record.render_method("method_open_text") }}
