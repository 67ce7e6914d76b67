{# Mail apps ignore most of a style sheet, so the layout is tables with inline styles. #}
<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
  <title>{{ title }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0B0F12 !important; color: #E7E9EA !important; }
      .text { color: #E7E9EA !important; }
      .secondary { color: #98A4AE !important; border-color: #222A31 !important; }
      .accent { color: #5AD6C8 !important; }
      .tinted { background: #10302D !important; }
      .warning { background: #33270C !important; color: #FEC84B !important; }
      .button { background: #E7E9EA !important; color: #0B0F12 !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;background:#FFFFFF">
  {# The line that a mailbox shows after the subject. #}
  <div style="display:none">{% block preview %}{% endblock %}</div>
  <table role="presentation" class="page" dir="{{ direction }}" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;color:#0F1419;font:16px/1.55 -apple-system,'Segoe UI',Roboto,'Noto Sans',Arial,sans-serif;overflow-wrap:anywhere">
    <tr>
      <td style="padding:32px 20px 28px">
        <table role="presentation" dir="ltr" cellpadding="0" cellspacing="0">
          <tr>
            {% for height in [12, 24, 18, 9] %}
            <td valign="middle" style="padding-right:3px"><div style="width:5px;height:{{ height }}px;border-radius:3px;background:#32BCAD"></div></td>
            {% endfor %}
            <td class="text" style="padding-left:6px;font-size:20px;font-weight:700;color:#0F1419">Jangwa</td>
          </tr>
        </table>
      </td>
    </tr>
    <tr>
      <td style="padding:0 20px">{% block content %}{% endblock %}</td>
    </tr>
    <tr>
      <td style="padding:32px 20px">
        <div class="secondary" style="padding-top:16px;border-top:1px solid #EFF3F4;font-size:13px;color:#536471">{% block footer %}{% endblock %}</div>
      </td>
    </tr>
  </table>
</body>
</html>
