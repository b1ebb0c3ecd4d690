{#- Mail clients ignore style sheets and flexbox, hence the tables and inline styles. -#}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light">
    <meta name="robots" content="noindex">
    <title>{{ title }}</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#f6f5f1;color:#1c1a15;font-family:Montserrat,'Helvetica Neue',Arial,sans-serif">
    <table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="max-width:520px;margin:0 auto;table-layout:fixed;overflow-wrap:break-word">
      <tr>
        <td style="padding:24px 28px 28px;background:#0f2a63;border-radius:24px 24px 0 0">
          <p style="margin:0 0 20px;color:#d9f24a;font-size:15px;font-weight:800">&#9679; Remontada</p>
          <h1 style="margin:0;color:#ffffff;font-size:24px;line-height:30px">{{ title }}</h1>
        </td>
      </tr>
      <tr>
        <td style="padding:24px 28px 28px;background:#ffffff;border-radius:0 0 24px 24px;font-size:15px;line-height:22px">
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td style="padding:20px 28px;color:#676151;font-size:12px;line-height:18px;text-align:center">
          {% block footer %}{% endblock %}
        </td>
      </tr>
    </table>
  </body>
</html>
