export class FakePdf {
  documents = [];

  async createFile(document) {
    const uri = `file:///cache/${document.fileName}`;
    this.documents.push({ ...document, uri });
    return uri;
  }
}
