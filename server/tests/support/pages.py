def read_all_pages(client, path, **params):
    page = client.read(path, **params)
    items = page["items"]
    while page["nextCursor"]:
        page = client.read(path, **params, cursor=page["nextCursor"])
        items += page["items"]
    return items
