FROM python:3.11-slim

ENV PYTHONUNBUFFERED=1 WEB_CONCURRENCY=2
WORKDIR /app

COPY requirements.txt .
RUN pip install --no-cache-dir -r requirements.txt

COPY alembic.ini .
COPY migrations migrations
COPY lampstand lampstand

USER nobody
EXPOSE 8000
# Uvicorn's access log would record addresses and ids; the server writes its own.
CMD ["uvicorn", "--factory", "lampstand.main:create_app", "--host", "0.0.0.0", "--no-access-log"]
