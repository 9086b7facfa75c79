<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#06121E">
    <title>{{template "title" .}} · Weighpoint</title>
    <link rel="icon" href="/static/mark.svg">
    <link rel="stylesheet" href="/static/site.css">
    {{- block "head" .}}{{end}}
  </head>
  <body>
    <header class="site-header"><img src="/static/mark.svg" alt="" width="22" height="28">Weighpoint</header>
    <main>{{template "content" .}}</main>
    <footer class="site-footer"><a href="/terms">Terms</a><a href="/privacy">Privacy</a></footer>
  </body>
</html>
