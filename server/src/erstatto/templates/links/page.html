<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Erstatto</title>
    <style>
      body {
        max-width: 420px;
        margin: 0 auto;
        padding: 15vh 24px 24px;
        background: #10293f;
        color: #b9c6d4;
        font:
          16px/1.4 Inter,
          system-ui,
          sans-serif;
      }
      h1 {
        color: #fff;
        font-size: 28px;
        line-height: 1.2;
      }
      a {
        display: block;
        margin: 24px 0;
        padding: 15px 16px;
        background: #d9ae4b;
        color: #10293f;
        font-weight: 700;
        text-align: center;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="48" height="48" viewBox="0 0 32 32" role="img" aria-label="Erstatto">
        <rect width="32" height="32" fill="#d9ae4b" />
        <path d="M10 6h15v4H14v2.5h8v2.75h-8v1.5h8v2.75h-8V22h11v4H10v-6.5H6v-2.75h4v-1.5H6V12.5h4z" fill="#10293f" />
      </svg>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
