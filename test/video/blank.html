<!doctype html>
<title>Probe</title>
